export class FakeReminderScheduler {}
