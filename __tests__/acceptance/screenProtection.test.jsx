import { infoPlist, readText } from '../native/projectFiles';
import { launchApp } from '../support';

test('blocks screenshots from launch, before anyone signs in', async () => {
  const app = await launchApp();

  expect(app.device.screenGuard.isProtected()).toBe(true);
});

test('blanks the Android recents card by securing the window before it draws', () => {
  const activity = readText(
    'android/app/src/main/java/com/chicory/app/MainActivity.kt',
  );

  expect(activity).toMatch(/addFlags\(\S+FLAG_SECURE\).*super\.onCreate/s);
});

test('covers the iOS app switcher card as the app leaves the front', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').pop();

  expect(readText(`ios/Chicory/${className}.swift`)).toMatch(
    /func sceneWillResignActive.*window\.addSubview\(cover\)/s,
  );
});
