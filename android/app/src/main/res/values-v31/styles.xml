<resources>
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/cue_lamp</item>
    <item name="android:windowSplashScreenBackground">@color/page_background</item>
  </style>
</resources>
