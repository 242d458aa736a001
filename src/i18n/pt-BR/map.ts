import type { enMap } from '../en/map';

export const ptBrMap: typeof enMap = {};
