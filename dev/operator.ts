export const DEV_OPERATOR = { operatorName: 'Earshot Demo', supportEmail: 'support@earshot.test' };
