export const TABLE_TEXT = [
	"Tên hàng            Mã số           Ghi chú       Thành tiền",
	"",
	"Giấy in khổ A4      0101234567      =SUM(A1)       1.250.000",
	"loại dày",
	"",
	"Bút bi              0309876543                        90.000",
	"",
	"Mực in              0201234568      Gấp              450.000",
].join("\n");

export const TWO_COLUMN_TEXT = [
	"Bên bán giao đủ hàng cho bên mua tại      Bên mua trả đủ tiền cho bên bán trong",
	"kho của bên mua trong vòng mười ngày      vòng ba mươi ngày kể từ ngày nhận được",
	"kể từ ngày hai bên ký kết hợp đồng và     hóa đơn hợp lệ cùng với biên bản giao",
	"chịu mọi chi phí vận chuyển cho đến       nhận có chữ ký của cả hai bên và chịu",
	"khi hàng được xếp xong vào trong kho      mọi khoản phí của ngân hàng phát sinh",
	"theo đúng yêu cầu của người thủ kho.      khi chuyển tiền vào tài khoản đã nêu.",
].join("\n");
