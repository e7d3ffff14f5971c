<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="0.9"
        android:scaleY="0.9"
        android:translateX="72.0"
        android:translateY="63.0">
        <path
            android:pathData="M20 138C22 70 42 28 80 28S138 70 140 138"
            android:strokeAlpha="1"
            android:strokeColor="@color/accent_surface"
            android:strokeLineCap="round"
            android:strokeWidth="34" />
        <path
            android:pathData="M29.8 123.2L11.8 121.9M31.3 108.6L13.4 106.3M33.7 93.9L16.1 90.3M37.2 80.0L19.9 74.8M42.1 66.6L25.6 59.3M48.8 54.6L34.0 44.3M57.4 45.0L45.9 31.1M67.9 39.0L61.9 22.0M80.0 37.0L80.0 19.0M92.1 39.0L98.1 22.0M102.6 45.0L114.1 31.1M111.2 54.6L126.0 44.3M117.9 66.6L134.4 59.3M126.3 93.9L143.9 90.3M128.7 108.6L146.6 106.3M130.2 123.2L148.2 121.9"
            android:strokeAlpha="0.45"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="1.4" />
        <path
            android:pathData="M20 138C22 70 42 28 80 28C102.8 28.0 119.1 43.1 129.0 69.9M133.5 84.9C137.2 100.0 139.4 117.9 140.0 138.0M123.7 77.4a7.8 7.8 0 1 0 15.6 0a7.8 7.8 0 1 0 -15.6 0M110.4 83.7L124.0 79.7M138.9 75.2L152.5 71.1"
            android:strokeAlpha="1"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
