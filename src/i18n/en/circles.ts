export const circles = {
  blocks: 'Blocks',
  blockTitle: 'Block {{code}}',
  checkedCount: '{{count, number}} checked',
  nextBlock: 'Next block',
  previousBlock: 'Previous block',
  firstBlock: 'This is the first block of {{day}}',
  lastBlock: 'This is the last block of {{day}}',
  downloadCuts: 'Download color cuts to see each circle’s art',
  empty: 'This edition lists no circles yet',
  openSettings: 'Open Settings',
};
