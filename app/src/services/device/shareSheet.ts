import Share from 'react-native-share';

/** Resolves when the sheet closes, whether or not anything was shared. */
export async function openShareSheet(
  path: string,
  type: string,
): Promise<void> {
  const encoded = path.split('/').map(encodeURIComponent).join('/');
  await Share.open({ url: `file://${encoded}`, type, failOnCancel: false });
}
