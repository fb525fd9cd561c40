import shareCall from '../../utils/shareCall';

/** Encrypts JSON values under one keystore key, which is made on first use. */
export default function createSeal({ keystore, cipher }, keyName) {
  let key = null;

  const loadKey = shareCall(async () => {
    key ??= await keystore.get(keyName);
    if (!key) {
      const fresh = cipher.randomText();
      await keystore.set(keyName, fresh);
      key = fresh;
    }
    return key;
  });

  return {
    close: async value =>
      cipher.encrypt(await loadKey(), JSON.stringify(value)),

    /** Damaged text gives undefined. A keystore that cannot be read throws. */
    open: async sealed =>
      cipher.decrypt(await loadKey(), sealed).then(JSON.parse, () => undefined),

    async discardKey() {
      await keystore.remove(keyName);
      key = null;
    },
  };
}
