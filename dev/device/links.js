export default function createLinks() {
  const opened = [];

  async function open(url) {
    opened.push(url);
  }

  return {
    open,
    openAppSettings: () => open('app-settings'),
    openSecuritySettings: () => open('security-settings'),
    opened,
  };
}
