<resources>
    <!-- From API 31 the system draws the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@android:color/black</item>
    </style>
</resources>
