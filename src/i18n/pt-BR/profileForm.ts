import type { enProfileForm } from '../en/profileForm';

export const ptBrProfileForm: typeof enProfileForm = {};
