<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M19,54a35,35 0 1,0 70,0a35,35 0 1,0 -70,0z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="radial" android:centerX="54" android:centerY="54" android:gradientRadius="35">
        <item android:offset="0.6" android:color="#8030D158" />
        <item android:offset="0.8" android:color="#2130D158" />
        <item android:offset="1" android:color="#0030D158" />
      </gradient>
    </aapt:attr>
  </path>
  <path android:pathData="M30,54a24,24 0 1,0 48,0a24,24 0 1,0 -48,0z"
    android:fillColor="#07190B" android:strokeColor="#30D158" android:strokeWidth="1.6" android:strokeAlpha="1" />
  <path android:pathData="M35,54a19,19 0 1,0 38,0a19,19 0 1,0 -38,0z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="radial" android:centerX="54" android:centerY="54" android:gradientRadius="19">
        <item android:offset="0" android:color="#FFD9FFE2" />
        <item android:offset="0.35" android:color="#FF6BEB8B" />
        <item android:offset="0.75" android:color="#FF30D158" />
        <item android:offset="1" android:color="#FF1FA843" />
      </gradient>
    </aapt:attr>
  </path>
  <path android:pathData="M39.5,54a14.5,14.5 0 1,0 29,0a14.5,14.5 0 1,0 -29,0z"
    android:strokeColor="#07190B" android:strokeWidth="0.6" android:strokeAlpha="0.16" />
  <path android:pathData="M44,54a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z"
    android:strokeColor="#07190B" android:strokeWidth="0.6" android:strokeAlpha="0.13" />
  <path android:pathData="M48.5,54a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0z"
    android:strokeColor="#07190B" android:strokeWidth="0.6" android:strokeAlpha="0.09" />
</vector>
