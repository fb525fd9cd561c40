import Share from 'react-native-share';
import files from './files';

export default {
  /** Android lends other apps only what is in the temporary folder. */
  async file({ path, mime, title }) {
    await Share.open({
      url: files.uriOf(path),
      type: mime,
      title,
      subject: title,
      failOnCancel: false,
      useInternalStorage: true,
    });
  },
};
