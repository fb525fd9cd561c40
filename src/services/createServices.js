import createCalls from './calls/createCalls';
import createCore from './core/createCore';
import createCrashes from './crashes/createCrashes';
import createDownloads from './downloads/createDownloads';
import createDrafts from './drafts/createDrafts';
import createOutbox from './outbox/createOutbox';
import createPush from './push/createPush';
import createRecording from './recording/createRecording';
import createSingleSignOn from './singleSignOn/createSingleSignOn';
import createSocket from './socket/createSocket';
import createUploads from './uploads/createUploads';

/** Builds all that outlives a screen. Each service is handed those before it. */
export default function createServices({ device, apiUrl }) {
  const services = { device, apiUrl };
  services.crashes = createCrashes(services);
  Object.assign(services, createCore(services));
  services.singleSignOn = createSingleSignOn(services);
  services.socket = createSocket(services);
  services.drafts = createDrafts(services);
  services.uploads = createUploads(services);
  services.downloads = createDownloads(services);
  services.outbox = createOutbox(services);
  services.recording = createRecording(services);
  services.calls = createCalls(services);
  services.push = createPush(services);
  return services;
}

/** Starts each service that listens or keeps time. Returns what stops them all. */
export function startServices(services) {
  const stops = Object.values(services)
    .filter(service => service.start)
    .map(service => service.start());
  return () => stops.reverse().forEach(stop => stop());
}
