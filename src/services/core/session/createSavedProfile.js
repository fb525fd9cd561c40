import createQueue from '../../../utils/createQueue';
import createSeal from '../createSeal';

const STORAGE_KEY = 'profile';

/** The user, their roles and the chosen practice, for a launch with no network. */
export default function createSavedProfile(device) {
  const { storage } = device;
  const seal = createSeal(device, 'profile-key');
  const inTurn = createQueue();

  return {
    async read() {
      const sealed = await storage.get(STORAGE_KEY);
      return sealed && seal.open(sealed);
    },

    write: profile =>
      inTurn(async () => storage.set(STORAGE_KEY, await seal.close(profile))),

    wipe: () =>
      inTurn(async () => {
        await storage.remove(STORAGE_KEY);
        await seal.discardKey();
      }),
  };
}
