import { createItemRoutes } from './items.routes.js';
import { createOrderRoutes } from './orders.routes.js';

export function createStoreRoutes() {
  return [...createItemRoutes(), ...createOrderRoutes()];
}
