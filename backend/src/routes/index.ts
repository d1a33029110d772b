// Every router of the API. Each names its routes by their full paths.
import type { Router } from 'express';
import type { Services } from '../services';
import { healthRoutes } from './health';

export const API_ROUTERS: ((services: Services) => Router)[] = [
  healthRoutes,
];
