import { Failure } from '../failures';

/**
 * Gives each request the token and practice, and replays it once after a 401.
 * A request may name its own `practiceId`, or be `anonymous`.
 */
export default function authorizeRequests({ http, tokens, state, onRefused }) {
  function authorize(request) {
    if (request.anonymous) {
      return request;
    }
    const signIn = tokens.current();
    if (!signIn) {
      throw new Failure('signedOut');
    }
    request.isOfCurrentSignIn = () => signIn === tokens.current();
    request.accessToken = signIn.accessToken;
    request.practiceId ??= state.get().practice?.id;
    request.headers.set('Authorization', `Bearer ${request.accessToken}`);
    request.headers.set('X-Practice-Id', request.practiceId);
    return request;
  }

  async function replayAfterRefresh(failure) {
    const { status, request } = failure;
    if (status !== 401 || request.anonymous || !request.isOfCurrentSignIn()) {
      throw failure;
    }
    if (request.isReplay) {
      onRefused();
      throw failure;
    }
    if (request.accessToken === tokens.current().accessToken) {
      await tokens.refresh();
    }
    return http({ ...request, isReplay: true });
  }

  http.interceptors.request.use(authorize);
  http.interceptors.response.use(undefined, replayAfterRefresh);
}
