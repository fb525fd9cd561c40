import { dialLinkOf } from '@chicory/domain/dialLink';
import toast from '../utils/toast';
import useDevice from './useDevice';

/** Hands a number to the phone app, or an address to the mail app. */
export default function useContactLinks() {
  const { links } = useDevice();

  function open(url, failure) {
    return links.open(url).catch(() => toast.error(failure));
  }

  return {
    call: text => open(dialLinkOf(text), 'This device cannot make calls.'),
    email(address) {
      const recipient = address.split('@').map(encodeURIComponent).join('@');
      return open(
        `mailto:${recipient}`,
        'No mail app is set up on this device.',
      );
    },
  };
}
