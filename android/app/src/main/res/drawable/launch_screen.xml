<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/page_background" />
  <item android:drawable="@drawable/cue_lamp" android:gravity="center" android:width="216dp" android:height="216dp" />
</layer-list>
