export const enLegal = {
  documents: {
    terms: 'Terms and community rules',
    privacy: 'Privacy policy',
    'child-safety': 'Child safety standards',
  },
  acceptTitle: 'House rules',
  acceptSubtitle: 'Earshot works when people can trust each other.',
  rules: {
    respect: {
      title: 'Treat people well',
      text: 'Zero tolerance for harassment, hate, threats or sexual content.',
    },
    honesty: {
      title: 'Keep it real and about music',
      text: 'No spam, scams or pretending to be someone else.',
    },
    safety: {
      title: 'Report and block',
      text: 'Moderators remove content and suspend accounts that break the rules.',
    },
  },
  acceptLabel: "I'm 18 or older and accept the terms and the privacy policy",
  notAccepted: 'Accept the terms to continue',
};
