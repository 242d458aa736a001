rules_version = '2';

// Whatever is not matched here is denied, and so is server-only. Clients write three things: two
// fields of their account, their notification preferences and `read` on their notifications.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isSessionValid(account) {
      return request.auth.token.auth_time >= account.minAuthTimeSeconds;
    }

    // Fails, and so denies, when the account has been deleted.
    function getAccount() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    function hasLiveAccount() {
      return isSignedIn() && isSessionValid(getAccount());
    }

    function ownsProfile(profileId) {
      return hasLiveAccount() && profileId in getAccount().profileIds;
    }

    function ownsAnyProfile(profileIds) {
      return hasLiveAccount() && profileIds.hasAny(getAccount().profileIds);
    }

    // The claim lasts up to an hour after the role is removed, so the account is checked too.
    function isModerator() {
      return hasLiveAccount()
        && request.auth.token.get('moderator', false) == true
        && getAccount().role == 'moderator'
        && getAccount().status == 'active';
    }

    function isLimitedTo(maxCount) {
      return request.query.limit <= maxCount;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function canReadPost(post) {
      return isSignedIn()
        && (post.status in ['active', 'expired']
          || (post.status == 'hidden' && ownsProfile(post.profileId)));
    }

    match /accounts/{accountId} {
      function isOwner() {
        return isSignedIn() && request.auth.uid == accountId;
      }

      allow get: if isOwner() && (resource == null || isSessionValid(resource.data));
      allow update: if isOwner()
        && isSessionValid(resource.data)
        && changesOnly(['activeProfileId', 'language'])
        && request.resource.data.language in ['en', 'pt-BR']
        && (request.resource.data.activeProfileId == resource.data.activeProfileId
          || request.resource.data.activeProfileId in resource.data.profileIds);
    }

    match /blockLists/{accountId} {
      allow get: if hasLiveAccount() && request.auth.uid == accountId;
    }

    match /profiles/{profileId} {
      allow get: if isSignedIn()
        && (resource == null || resource.data.hidden == false || ownsProfile(profileId));
      // The map sizes a geohash range with count(), which bills one read per 1,000 entries.
      allow list: if isSignedIn() && resource.data.hidden == false && isLimitedTo(1000);

      match /private/details {
        allow get: if ownsProfile(profileId);
      }
    }

    match /networks/{profileId} {
      allow get: if ownsProfile(profileId);
    }

    match /posts/{postId} {
      allow get: if (isSignedIn() && resource == null) || canReadPost(resource.data);
      allow list: if canReadPost(resource.data) && isLimitedTo(200);
    }

    // A hidden or deleted comment is stored without its text and author, so any status is readable.
    match /comments/{commentId} {
      function canReadParentPost() {
        return isSignedIn()
          && canReadPost(get(/databases/$(database)/documents/posts/$(resource.data.postId)).data);
      }

      allow get: if canReadParentPost();
      allow list: if canReadParentPost() && isLimitedTo(200);
    }

    match /interests/{interestId} {
      function isInterestedOrAuthor() {
        return ownsProfile(resource.data.profileId) || ownsProfile(resource.data.postProfileId);
      }

      // The id ends with the profile id, which lets the owner read that no interest exists.
      allow get: if ownsProfile(interestId.split('_')[1]);
      allow list: if isInterestedOrAuthor() && isLimitedTo(200);
    }

    match /conversations/{conversationId} {
      // The id is the pair of profile ids, which also covers a conversation with no message yet.
      function isParticipant() {
        return ownsAnyProfile(conversationId.split('_'));
      }

      allow get: if isParticipant();
      allow list: if isLimitedTo(200)
        && (ownsAnyProfile(resource.data.profileIds)
          || ownsAnyProfile(resource.data.unreadProfileIds));

      match /messages/{messageId} {
        allow get: if isParticipant();
        allow list: if isParticipant() && isLimitedTo(200);
      }
    }

    match /notifications/{notificationId} {
      allow get: if ownsProfile(resource.data.recipientProfileId);
      allow list: if ownsProfile(resource.data.recipientProfileId) && isLimitedTo(200);
      allow update: if ownsProfile(resource.data.recipientProfileId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /notificationPrefs/{profileId} {
      function isValidPrefs(prefs) {
        let kinds = ['nearby_post', 'interest', 'comment', 'reply', 'mention', 'message', 'connection'];
        return prefs.keys().toSet() == ['profileId', 'kinds', 'nearbyRadiusKm'].toSet()
          && prefs.profileId == profileId
          && prefs.kinds.keys().toSet() == kinds.toSet()
          && prefs.kinds.values().hasOnly([true, false])
          && prefs.nearbyRadiusKm is int
          && prefs.nearbyRadiusKm >= 5
          && prefs.nearbyRadiusKm <= 100;
      }

      allow get: if ownsProfile(profileId);
      allow create, update: if ownsProfile(profileId) && isValidPrefs(request.resource.data);
    }

    match /moderationNotices/{noticeId} {
      allow list: if ownsProfile(resource.data.profileId) && isLimitedTo(200);
    }

    match /reports/{reportId} {
      allow get: if isModerator();
      allow list: if isModerator() && isLimitedTo(200);
    }

    match /moderationActions/{actionId} {
      allow list: if isModerator() && isLimitedTo(200);
    }

    match /moderationSettings/blockedTerms {
      allow get: if isModerator();
    }
  }
}
