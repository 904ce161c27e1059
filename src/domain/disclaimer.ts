export const DISCLAIMER =
  'This app is not a medical application and gives no medical advice. ' +
  'Talk to a licensed health care provider about your health, your goals and any change to your care.';
