<!-- The mark of web/public/icon.svg, inside an adaptive icon's safe circle -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="32" android:translateY="32">
        <path
            android:pathData="M26,38c6,27 38,27 44,0"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
        <path
            android:pathData="M25,26v48m-7,0h14M71,26v48m-7,0h14"
            android:strokeColor="#1F1F1F"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#1F1F1F"
            android:pathData="M18.5,25a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0M64.5,25a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0" />
    </group>
</vector>
