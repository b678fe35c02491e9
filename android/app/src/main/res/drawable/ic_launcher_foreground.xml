<?xml version="1.0" encoding="utf-8"?>
<!-- design/icon.svg within the adaptive safe zone. The eyes are holes, so it is the themed icon too. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="22"
        android:translateY="22">
        <path
            android:pathData="M11,19 a8,8 0 0 1 8,-8 M45,11 a8,8 0 0 1 8,8 M53,45 a8,8 0 0 1 -8,8 M19,53 a8,8 0 0 1 -8,-8 M24,11 h5.5 M11,24 v5.5 M34.5,11 h5.5 M11,34.5 v5.5 M24,53 h5.5 M53,24 v5.5 M34.5,53 h5.5 M53,34.5 v5.5"
            android:strokeAlpha="0.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M20,31 a12,12 0 0 1 24,0 v14 l-4,-3.2 l-4,3.2 l-4,-3.2 l-4,3.2 l-4,-3.2 l-4,3.2 z M24.4,31.6 q2.85,3.1 5.7,0 a0.9,0.9 0 0 0 -1.3,-1.2 q-1.55,1.8 -3.1,0 a0.9,0.9 0 0 0 -1.3,1.2 z M33.9,31.6 q2.85,3.1 5.7,0 a0.9,0.9 0 0 0 -1.3,-1.2 q-1.55,1.8 -3.1,0 a0.9,0.9 0 0 0 -1.3,1.2 z" />
    </group>
</vector>
