export const DEFAULT_PORTS = { api: 8080, metro: 8081, pushGateway: 8088, preview: 5173 };
