<?xml version="1.0" encoding="utf-8"?>
<!-- A net graph that ends on a high. The rings are open, so it also serves as the themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M36,64.8 L44,56.2 M50.7,55.4 L55.3,58.6 M61.6,57.5 L70.4,45.8"
        android:strokeColor="@color/icon_ink"
        android:strokeWidth="4.4" />
    <path
        android:pathData="M28.6,68 a4.4,4.4 0 1,0 8.8,0 a4.4,4.4 0 1,0 -8.8,0 Z M42.6,53 a4.4,4.4 0 1,0 8.8,0 a4.4,4.4 0 1,0 -8.8,0 Z M54.6,61 a4.4,4.4 0 1,0 8.8,0 a4.4,4.4 0 1,0 -8.8,0 Z"
        android:strokeColor="@color/icon_ink"
        android:strokeWidth="3.2" />
    <path
        android:fillColor="@color/icon_ink"
        android:pathData="M68,41 a6,6 0 1,0 12,0 a6,6 0 1,0 -12,0 Z"
        android:strokeColor="@color/icon_ink"
        android:strokeWidth="3.2" />
</vector>
