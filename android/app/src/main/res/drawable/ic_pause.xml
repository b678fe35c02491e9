<?xml version="1.0" encoding="utf-8"?>
<!-- The floating button while Active. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M7,5 h2 a1,1 0 0 1 1,1 v12 a1,1 0 0 1 -1,1 h-2 a1,1 0 0 1 -1,-1 v-12 a1,1 0 0 1 1,-1 z M15,5 h2 a1,1 0 0 1 1,1 v12 a1,1 0 0 1 -1,1 h-2 a1,1 0 0 1 -1,-1 v-12 a1,1 0 0 1 1,-1 z" />
</vector>
