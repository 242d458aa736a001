import type { enShell } from '../en/shell';

export const ptBrShell: typeof enShell = {};
