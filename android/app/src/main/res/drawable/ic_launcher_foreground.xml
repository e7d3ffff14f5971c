<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.32"
        android:scaleY="0.32"
        android:translateX="28.4"
        android:translateY="25.2">
        <path
            android:pathData="M20 138C22 70 42 28 80 28S138 70 140 138"
            android:strokeAlpha="0.18"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="34" />
        <path
            android:pathData="M29.8 123.2L11.8 121.9M31.3 108.6L13.4 106.3M33.7 93.9L16.1 90.3M37.2 80.0L19.9 74.8M42.1 66.6L25.6 59.3M48.8 54.6L34.0 44.3M57.4 45.0L45.9 31.1M67.9 39.0L61.9 22.0M80.0 37.0L80.0 19.0M92.1 39.0L98.1 22.0M102.6 45.0L114.1 31.1M111.2 54.6L126.0 44.3M117.9 66.6L134.4 59.3M126.3 93.9L143.9 90.3M128.7 108.6L146.6 106.3M130.2 123.2L148.2 121.9"
            android:strokeAlpha="0.45"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.2" />
        <path
            android:pathData="M20 138C22 70 42 28 80 28C102.5 28.0 118.7 42.7 128.6 68.8M133.8 86.1C137.4 101.0 139.4 118.4 140.0 138.0M122.5 77.4a9 9 0 1 0 18 0a9 9 0 1 0 -18 0M110.4 83.7L122.8 80.0M140.1 74.8L152.5 71.1"
            android:strokeAlpha="1"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
