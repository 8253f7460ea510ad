import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { registerAccountRoutes } from './accounts/account.routes';
import { AccountRepository } from './accounts/AccountRepository';
import { registerAuthRoutes } from './accounts/auth.routes';
import { registerAuthentication } from './accounts/authentication';
import { OneTimeCodeService } from './accounts/OneTimeCodeService';
import { SessionRepository } from './accounts/SessionRepository';
import { registerCoachRoutes } from './coach/coach.routes';
import type { Config } from './config';
import type { Database } from './database/database';
import { registerDayRoutes } from './diary/days.routes';
import { DiaryRepository } from './diary/DiaryRepository';
import { registerExportRoutes } from './diary/export.routes';
import { registerSyncRoutes } from './diary/sync.routes';
import { handleError } from './http/errorHandler';
import { registerHealthRoutes } from './http/health.routes';
import type { App } from './http/http.types';
import { HttpError } from './http/HttpError';
import { registerJsonParser } from './http/jsonParser';
import { registerOpenApi } from './http/openApi';
import { RequestLogController } from './http/RequestLogController';
import { registerResponseHeaders } from './http/responseHeaders';
import { compileValidator } from './http/validation';
import { JobQueue } from './jobs/JobQueue';
import { registerJobs } from './jobs/registerJobs';
import type { MailSender, SmsSender } from './mail/sender.types';
import { registerMetrics } from './metrics/metrics';
import { registerParsingRoutes } from './parsing/parsing.routes';
import { registerPhotoRoutes } from './photos/photos.routes';
import { PhotoService } from './photos/PhotoService';
import type { PhotoStore } from './photos/photoStore.types';
import { RateLimitCounters } from './rateLimits/RateLimitCounters';
import { registerRateLimits } from './rateLimits/rateLimits';
import { ExampleRepository } from './recognition/ExampleRepository';
import { registerRecognitionRoutes } from './recognition/recognition.routes';
import { registerSpeechRoutes } from './speech/speech.routes';
import type { Models } from './startModels';

/** The time allowed to receive a request, including a photo on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 180_000;

interface ServerDependencies {
  config: Config;
  logger: Logger;
  /** A migrated database. */
  database: Database;
  photoStore: PhotoStore;
  models: Models;
  mailSender?: MailSender;
  smsSender?: SmsSender;
}

function createFastifyApp(config: Config, logger: FastifyBaseLogger): App {
  return Fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on an open connection is still served.
    return503OnClosing: false,
    frameworkErrors: handleError,
  })
    .setValidatorCompiler(compileValidator)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(handleError)
    .setNotFoundHandler(() => {
      throw new HttpError(404, 'route_not_found', 'No such route. See /openapi.json.');
    })
    .withTypeProvider<ZodTypeProvider>();
}

/** Builds the API on `dependencies`. The caller starts listening and closes what it handed in. */
export async function createServer(dependencies: ServerDependencies): Promise<App> {
  const { config, logger, database, photoStore, models } = dependencies;
  const jobQueue = new JobQueue(database, logger);
  const services = {
    database,
    photoStore,
    models,
    jobQueue,
    accounts: new AccountRepository(database),
    sessions: new SessionRepository(database),
    codes: new OneTimeCodeService({ ...dependencies, jobQueue }),
    diary: new DiaryRepository(database),
    photos: new PhotoService(database, photoStore),
    photoExamples: new ExampleRepository(database),
    rateLimitCounters: new RateLimitCounters(database),
  };

  const app = createFastifyApp(config, logger);
  await registerResponseHeaders(app);
  registerJsonParser(app);
  await app.register(multipart);
  registerAuthentication(app, services.sessions);
  await registerRateLimits(app, services.rateLimitCounters, config.RATE_LIMIT_MULTIPLIER);
  if (config.METRICS_PORT !== undefined) {
    registerMetrics(app, {
      host: config.METRICS_HOST,
      port: config.METRICS_PORT,
      database,
      models,
    });
  }
  await registerOpenApi(app);

  registerHealthRoutes(app, services);
  registerAuthRoutes(app, services);
  registerAccountRoutes(app, services);
  registerSyncRoutes(app, {
    ...services,
    onMealsChanged: (accountId, meals) => services.photoExamples.applyMealChanges(accountId, meals),
  });
  registerDayRoutes(app, services);
  registerExportRoutes(app, services);
  registerPhotoRoutes(app, services);
  registerParsingRoutes(app, services);
  registerRecognitionRoutes(app, services);
  registerSpeechRoutes(app, services);
  registerCoachRoutes(app, services);

  await jobQueue.startQueue();
  app.addHook('onClose', () => jobQueue.stopQueue());
  await registerJobs(services);
  return app;
}
