<resources>
  <style name="SplashTheme" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/page</item>
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_mark</item>
  </style>
</resources>
