import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { AppModule } from './app.module';
import { setWebHeaders } from './web/web.headers';

/** `webRoot` is the folder of the app's web export. */
export async function createServer(webRoot: string): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule, {
    // Failures to start are thrown, and the caller words them.
    logger: false,
    abortOnError: false,
    // A browser's idle connections would otherwise hold up the shutdown.
    forceCloseConnections: true,
  });
  app.disable('x-powered-by');
  app.use(compression());
  app.useStaticAssets(webRoot, { setHeaders: setWebHeaders });
  return app;
}
