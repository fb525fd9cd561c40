// The bundler writes the value in. Gradle and Xcode refuse a release unless it is HTTPS.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (!apiUrl) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the API's address.");
}

export default apiUrl.replace(/\/+$/, '');
