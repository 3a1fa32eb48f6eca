export const mail = () => [`update mail_queue set kind = 'summary' where kind = 'standing'`];
