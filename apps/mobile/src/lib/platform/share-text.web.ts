import type * as Native from './share-text';

export const shareJson: typeof Native.shareJson = async (download, text) => {
  const href = URL.createObjectURL(
    new Blob([text], { type: 'application/json' })
  );
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
};
