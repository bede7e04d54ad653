export const PRIVACY_SECTIONS = [
  {
    title: 'No ads, no tracking',
    text: 'Cuelight shows no advertising, reads no advertising id and sells nothing about you.',
  },
  {
    title: 'Your scripts and notes',
    text: "Scripts, notes, progress and test answers are kept on this phone and backed up to your account, which runs on Google's Firebase. Other actors see a script only when you share it with their troupe. They never see your notes, progress, email or plan.",
  },
  {
    title: 'Your voice',
    text: "Your phone recognizes your lines itself where it can. Where it can't, Cuelight asks before using Apple's or Google's online recognizer. The synthetic voice is made on Cuelight's own server.",
  },
  {
    title: 'Takes and recordings',
    text: "They are kept in the app's private storage. Where they are backed up, they are reached only through links that expire within five minutes. Only you can see a take, and a troupe hears your cue recordings only once you share them.",
  },
  {
    title: 'Photos of pages and QR codes',
    text: "They are read on this phone. On Android that uses Google's ML Kit, which sends Google usage figures, device details and an id for this installation, but no picture and no text.",
  },
  {
    title: 'Posts and calls',
    text: 'Anyone signed in can find your name and profile photo. A post is private until you choose otherwise, and its location data is removed. Calls go between phones and are not recorded.',
  },
  {
    title: 'Leaving',
    text: 'You can export your data from Settings, and delete your account from Account. Access ends at once, and everything is removed within 30 days.',
  },
] as const;
