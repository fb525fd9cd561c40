import toast from '../utils/toast';
import useDevice from './useDevice';

/** The first run of digits and dialling marks, so that an extension is left off. */
const PHONE_NUMBER = /\+?\d[^a-z,;#]{5,}\d/i;

/** Hands a number to the phone app, or an address to the mail app. */
export default function useContactLinks() {
  const { links } = useDevice();

  function open(url, failure) {
    return links.open(url).catch(() => toast.error(failure));
  }

  return {
    call(text) {
      const number = (text.match(PHONE_NUMBER)?.[0] ?? text).replace(
        /[^\d+]/g,
        '',
      );
      return open(`tel:${number}`, 'This device cannot make calls.');
    },
    email(address) {
      const recipient = address.split('@').map(encodeURIComponent).join('@');
      return open(
        `mailto:${recipient}`,
        'No mail app is set up on this device.',
      );
    },
  };
}
