<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.58" android:scaleY="0.58">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M26 32H70Q75 32 75.5 37L79.5 77Q80 84 73 84H23Q16 84 16.5 77L20.5 37Q21 32 26 32ZM33 29V27A15 15 0 0 1 63 27V29H57.5V27A9.5 9.5 0 0 0 38.5 27V29ZM62.2 43.1L62.5 45.3L60.7 48.6L55 54.2L58.7 70.6L55.9 73.5L48.9 60.3L43.1 65.6L43.6 71.1L41.4 73.2L38.1 67.2L32.1 63.9L34.2 61.7L39.7 62.2L45 56.4L31.8 49.4L34.7 46.6L51.1 50.3L56.7 44.6L60 42.8Z" />
    </group>
</vector>
