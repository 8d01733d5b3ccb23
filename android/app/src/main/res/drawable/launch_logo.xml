<!-- The splash screen shows the central 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/brand"
        android:pathData="M118,96h52a22,22 0 0 1 22,22v52a22,22 0 0 1 -22,22h-52a22,22 0 0 1 -22,-22v-52a22,22 0 0 1 22,-22z" />
    <group
        android:scaleX="2.5"
        android:scaleY="2.5"
        android:translateX="114"
        android:translateY="114">
        <path
            android:pathData="@string/logo_path"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2" />
    </group>
</vector>
