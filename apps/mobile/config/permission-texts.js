const PERMISSION_TEXTS = {
  location: 'Your location gives the route, distance and pace of an outdoor session while you record it.',
  motion: 'The barometer measures how much you climb during a session.',
  bluetooth: 'Bluetooth connects your heart-rate strap, power meter or gym machine.',
  microphone: 'The microphone lets you talk to your coach.',
  speechRecognition: 'Speech recognition turns what you say to your coach into text.',
  healthRead: 'Your workouts, heart rate, sleep and HRV feed your history, readiness and score.',
  healthWrite: 'Sessions that you finish here are saved to Health.',
};

module.exports = { PERMISSION_TEXTS };
