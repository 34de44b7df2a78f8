import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { type FileProvider, FileSizeError } from '../files';

export const nativeFiles: FileProvider = {
  async pickFile(maxByteLength) {
    // No type filter: document providers disagree on the MIME types of certificates and keys.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    try {
      if (file.size > maxByteLength) throw new FileSizeError(file.size, maxByteLength);
      return { fileName: asset.name, bytes: await file.bytes() };
    } finally {
      // iOS returns a temporary copy, which may hold a private key. Android returns the original.
      if (Platform.OS === 'ios') file.delete();
    }
  },

  async shareFile({ fileName, mimeType, content }) {
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    const file = new File(directory, fileName);
    file.create({ intermediates: true });
    try {
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      // On Android the receiving app may read the file later, so the next share deletes it.
      if (Platform.OS === 'ios') directory.delete();
    }
  },
};
