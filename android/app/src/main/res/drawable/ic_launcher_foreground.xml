<!-- The mark stays inside the 66 dp circle that every launcher mask keeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.9"
        android:scaleY="1.9"
        android:translateX="31.2"
        android:translateY="31.2">
        <path
            android:pathData="@string/logo_path"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2" />
    </group>
</vector>
