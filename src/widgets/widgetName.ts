/** Must equal the name of both widgets in app.config.ts, which `check:native` verifies. */
export const WIDGET_NAME = 'TawnyWidget';
