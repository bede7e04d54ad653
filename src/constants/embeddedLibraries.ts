/** Native code that reaches the app through CocoaPods or Gradle, so package.json does not list it. */
export const EMBEDDED_LIBRARIES = [
  {
    name: 'FFmpegKit and FFmpeg',
    license: 'LGPL-3.0',
    url: 'https://github.com/maitrungduc1410/ffmpeg-kit',
  },
  {
    name: 'WebRTC',
    license: 'BSD-3-Clause',
    url: 'https://webrtc.org/support/license',
  },
  {
    name: 'PDFium (Android)',
    license: 'BSD-3-Clause',
    url: 'https://pdfium.googlesource.com/pdfium',
  },
  {
    name: 'ML Kit (Android)',
    license: 'ML Kit Terms of Service',
    url: 'https://developers.google.com/ml-kit/terms',
  },
];
