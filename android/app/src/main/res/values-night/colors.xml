<resources>
    <color name="background">#0F131C</color>
    <color name="primary">#929CF9</color>
</resources>
