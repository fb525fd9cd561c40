const FAULTS = {
  'Expired token (401)': { answer: 401, path: '/home' },
  'Refused refresh (401)': { answer: 401, path: '/auth/refresh' },
  'Next save is forbidden (403)': { answer: 403, method: 'POST' },
  'Next edit is stale (409)': { answer: 409, method: 'PATCH' },
  'Next request fails (500)': { answer: 500 },
  'Next request is unavailable (503)': { answer: 503 },
  'Next request times out': { answer: 'timeout' },
  'Next save loses its reply': { answer: 'lostReply', method: 'POST' },
};

export default ({ device, apiUrl }) => ({
  title: 'Network',
  controls: [
    {
      label: 'Connection',
      options: ['online', 'offline'],
      choose: option => device.network.setConnected(option === 'online'),
    },
    ...Object.entries(FAULTS).map(([label, line]) => ({
      label,
      async press() {
        const query = new URLSearchParams(line);
        await fetch(`${apiUrl}/_faults?${query}`, { method: 'POST' });
        return 'Waiting for a request that matches.';
      },
    })),
  ],
});
