import type { FileExchange } from './fileExchange';

export function createExpoFileExchange(): FileExchange {
  return {} as FileExchange;
}
