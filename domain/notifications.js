/** All that a notification can ever say, so that no name can enter one. */
export const NOTIFICATION_TEXTS = {
  booking_new: 'You have a new booking',
  booking_cancelled: 'A booking was cancelled',
  booking_rescheduled: 'A booking was rescheduled',
  message: 'You have a new message',
  video_waiting: 'Someone is waiting for a video visit',
};

export const NOTIFICATION_EVENTS = Object.keys(NOTIFICATION_TEXTS);

export const CHANNELS = ['push', 'email', 'sms'];
