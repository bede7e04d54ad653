export const PRIVACY_SECTIONS = [
  {
    title: 'No ads, no tracking',
    text: 'Cuelight shows no advertising, reads no advertising id and sells nothing about you.',
  },
  {
    title: 'Your scripts and notes',
    text: "Scripts, notes, progress, test answers and your training log are kept on this phone and backed up to your account, which runs on Google's Firebase. Analyses and advice are written on Cuelight's own server, which sends your text to no other service.",
  },
  {
    title: 'Troupes',
    text: 'Other actors see a script only when you share it with their troupe. They then see who you play, your edits and your comments. They never see your notes, progress, email or plan.',
  },
  {
    title: 'Your voice',
    text: "Your phone recognizes your lines itself where it can. Where it can't, Cuelight asks before using Apple's or Google's online recognizer.",
  },
  {
    title: 'The synthetic voice',
    text: "It is made on Cuelight's own server, which keeps the audio so that replays are free. No other actor can hear it, and deleting the script deletes it.",
  },
  {
    title: 'Takes and recordings',
    text: "They are kept in the app's private storage. Where they are backed up, they are reached only through links that expire within five minutes. No other actor can see a take until you post or export it, and a troupe hears your cue recordings only once you share them.",
  },
  {
    title: 'Photos of pages and QR codes',
    text: "They are read on this phone. On Android that uses Google's ML Kit, which sends Google usage figures, device details and an id for this installation, but no picture and no text.",
  },
  {
    title: 'Your profile and posts',
    text: 'Anyone signed in can find your name and profile photo. Only you see your lists of followers and of people you follow. A post is private until you choose otherwise, and its location data is removed.',
  },
  {
    title: 'Reports',
    text: 'A moderator sees the post, comment or profile that you report, your reason, and that you reported it. Its author is never told who did.',
  },
  {
    title: "Cuelight's staff and moderators",
    text: 'Private means hidden from other actors: your backup is not end-to-end encrypted. Staff and moderators with access to the database can read all of it, including scripts, notes, test answers, comments, private posts and purchases. Staff who run the servers can also see your email and open your backed-up takes, recordings and photos. None of them can see your password or card, or watch a call.',
  },
  {
    title: 'Video calls',
    text: "Calls are encrypted and not recorded. They go straight between phones, or through a relay where they must, so people in a call can learn each other's IP addresses.",
  },
  {
    title: 'Purchases',
    text: 'Apple or Google takes the payment. Cuelight keeps a record of what you bought, and never sees your card.',
  },
  {
    title: 'Leaving',
    text: 'You can export your data from Settings, and delete your account from Account. Access ends at once, and your data is removed within 30 days, apart from the text of scripts that stay with a troupe, and scrambled records that the account was deleted and its receipts were used. Your other phones erase their copy once they are online with Cuelight open.',
  },
] as const;
