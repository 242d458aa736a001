export const enComposer = {
  videos: {
    add: 'Add a YouTube video',
    link: 'YouTube link {{position}}',
    placeholder: 'Paste the link',
    remove: 'Remove video {{position}}',
  },
};
