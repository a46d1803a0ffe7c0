<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <path android:pathData="M0,0h96v96h-96z" android:fillColor="#00000000" />
    <group android:translateX="48" android:translateY="48">
        <path android:pathData="M-38,19L-19,-5L0,11L19,-21L38,-10" android:strokeColor="#FFFFFF"
            android:strokeWidth="6" android:strokeLineJoin="round" />
        <path android:pathData="M-45,19a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM-26,-5a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM-7,11a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM12,-21a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM31,-10a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z" android:fillColor="#FFFFFF" />
    </group>
</vector>
