appId: app.earshot.mobile
name: Discount as the studio → switch → gig as the bar → answer
---
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: 'aurora@earshot.test'
# The account remembers the profile that an earlier run left active.
- longPressOn: 'Me'
- tapOn: 'Estúdio Aurora, Studio.*'
- runFlow:
    file: subflows/start-post.yaml
    env:
      CATEGORY: 'Promotion'
      TITLE: 'Weekday rehearsals'
- scrollUntilVisible:
    element:
      id: 'price-field'
    centerElement: true
- tapOn:
    id: 'price-field'
- inputText: '100'
- tapOn:
    id: 'discountPct-field'
- inputText: '20'
- tapOn: 'Publish as Estúdio Aurora'
- assertVisible: '.*20% off.*'
- tapOn: 'Back'

- longPressOn: 'Me'
- tapOn: 'Bar do Beco, Bar or venue.*'
- runFlow:
    file: subflows/start-post.yaml
    env:
      CATEGORY: 'Gig or event'
      TITLE: 'Samba night'
- runFlow: subflows/choose-date.yaml
- tapOn: 'Publish as Bar do Beco'
- assertVisible: 'Renew'
- tapOn: 'Back'

- tapOn: 'Chats.*'
- tapOn: 'Davi Klein, .*'
- assertVisible: '.*Chatting as Bar do Beco'
- runFlow:
    file: subflows/send-message.yaml
    env:
      TEXT: 'Come for the second set.'
