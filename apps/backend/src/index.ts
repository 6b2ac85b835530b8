import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import { getRequestListener } from "@hono/node-server";
import { destination } from "pino";
import { createRelayPushSender } from "./adapters/relay-push-sender";
import { createSmtpMailSender } from "./adapters/smtp-mail-sender";
import { createApp } from "./app";
import { openPostgresDataStore } from "./data-store/postgres-data-store";
import { systemClock, type BackendDependencies } from "./dependencies";
import { parseEnvironment, serverEnvironmentSchema } from "./environment";
import { formatErrorChain } from "./errors";
import { loadGazetteer } from "./gazetteer/gazetteer";
import { GAZETTEER_FILE_NAME } from "./gazetteer/gazetteer-index";
import { closeServer } from "./http/close-server";
import { startJobWorker } from "./jobs/job-worker";
import { createLogger } from "./logger";

const HTTP_SERVER_OPTIONS = {
  // Longer than a proxy's idle timeout, so that it never reuses a connection that is being closed.
  keepAliveTimeout: 130_000,
  // The app's upload timeout.
  requestTimeout: 60_000,
  connectionsCheckingInterval: 5000,
};

/** Saves a write for each request. pino also flushes the buffer when the process exits. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 200 };

async function main(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const logger = createLogger(environment.LOG_LEVEL, destination(LOG_BUFFER_OPTIONS));
  const gazetteer = loadGazetteer(join(import.meta.dirname, GAZETTEER_FILE_NAME));
  const dataStore = await openPostgresDataStore({ databaseUrl: environment.DATABASE_URL, logger });
  const mailSender = createSmtpMailSender({
    url: environment.SMTP_URL,
    from: environment.MAIL_FROM,
  });
  const dependencies: BackendDependencies = {
    dataStore,
    gazetteer,
    logger,
    clock: systemClock,
    mailSender,
    pushSender: createRelayPushSender({
      url: environment.PUSH_RELAY_URL,
      bearerToken: environment.PUSH_RELAY_TOKEN,
      apnsTopic: environment.APP_ID,
      pushTokens: dataStore.pushTokens,
      logger,
    }),
    config: {
      publicUrl: environment.PUBLIC_URL,
      authSecret: environment.AUTH_SECRET,
      contactEmail: environment.CONTACT_EMAIL,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      consoleDirectory: join(import.meta.dirname, "../../web/dist"),
      phoneApp: {
        id: environment.APP_ID,
        appleTeamId: environment.APPLE_TEAM_ID,
        androidCertificateFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS,
        appStoreUrl: environment.APP_STORE_URL,
        playStoreUrl: environment.PLAY_STORE_URL,
      },
    },
  };

  const handleRequest = getRequestListener(createApp(dependencies).fetch);
  const server = createServer(
    HTTP_SERVER_OPTIONS,
    (request, response) => void handleRequest(request, response),
  );
  const shutdownSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await once(server.listen(environment.PORT, environment.HOST), "listening");
  const jobWorker = startJobWorker(dependencies);
  logger.info({ address: server.address() }, "listening");

  await shutdownSignal;
  logger.info("shutting down");
  await Promise.all([closeServer(server), jobWorker.stop()]);
  await mailSender.close();
  await dataStore.close();
  // A socket whose peer has stopped answering never finishes closing, and would block the exit.
  process.exit(0);
}

main().catch((error: unknown) => {
  console.error(formatErrorChain(error));
  process.exit(1);
});
