export class TrainingTemplateError extends Error {
  constructor(templateId: string, reason: string) {
    super(`template "${templateId}": ${reason}`);
    this.name = 'TrainingTemplateError';
  }
}
