export const DEMO_PASSWORD = 'groundworks';

export const demoEmails = {
  operator: 'erik@bergsmark.example',
  foreman: 'karin@bergsmark.example',
  admin: 'anna@bergsmark.example',
};
