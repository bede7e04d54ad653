<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M31,54a23,23 0 1,0 46,0a23,23 0 1,0 -46,0z" android:strokeColor="#FFFFFF" android:strokeWidth="3" />
  <path android:pathData="M37,54a17,17 0 1,0 34,0a17,17 0 1,0 -34,0z" android:fillColor="#FFFFFF" />
</vector>
