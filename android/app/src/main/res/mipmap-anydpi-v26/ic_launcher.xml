<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@android:color/black" />
  <foreground android:drawable="@drawable/cue_lamp" />
  <monochrome android:drawable="@drawable/cue_lamp_monochrome" />
</adaptive-icon>
