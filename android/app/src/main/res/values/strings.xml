<resources>
    <string name="app_name">Tieout</string>
    <!-- The double check mark, as strokes on a 24 x 24 grid. -->
    <string name="logo_path" translatable="false">M1.1,12.4L6.7,18M6.8,12.4L11.65,17.3L22.95,6M10.95,12.35L17.3,6</string>
</resources>
