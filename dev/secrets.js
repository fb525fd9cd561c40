// Known to everyone who has the repository, so good only for dev and tests.
export const PASSWORD = 'chicory-demo';
export const PLATFORM_KEY = 'dev-only-platform-key';
export const TOKEN_SECRET = 'dev-only-token-secret-of-32-characters';
